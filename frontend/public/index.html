<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="description" content="Legal, fair and reproducible board game setups." />
    <title>Setup Randomizer</title>
    <script>
      try {
        document.documentElement.dataset.theme = JSON.parse(localStorage.getItem("state/1/theme"));
      } catch {
        // The frame then follows the device.
      }
    </script>
    <!-- The build makes the colours, fonts and icons. -->
    <link rel="stylesheet" href="/generated/page.css" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        background: var(--page);
        touch-action: manipulation;
        /* In English too, since a player's name may be Korean. */
        word-break: keep-all;
      }
      #root {
        display: flex;
      }

      /* Plain texts and buttons lay out as React Native's do. Any class overrides these. */
      :where([dir="auto"], button) {
        position: relative;
        box-sizing: border-box;
        border: 0 solid;
      }
      :where([dir="auto"]) {
        text-align: start;
        white-space: pre-wrap;
        overflow-wrap: break-word;
      }
      :where(button) {
        z-index: 0;
        display: flex;
        flex-direction: column;
        flex-shrink: 0;
        align-items: stretch;
        margin: 0;
        padding: 0;
        background: none;
        -webkit-tap-highlight-color: transparent;
      }
      button:enabled {
        cursor: pointer;
      }
      [data-feedback="fade"]:enabled:active {
        opacity: 0.6;
      }
      [data-feedback="shrink"]:enabled:active {
        transform: scale(0.96);
      }

      /* A screen under another keeps its layout and scroll position, and is not painted. */
      [data-covered] {
        content-visibility: hidden;
      }

      /* Whatever holds the list stops scrolling and grows, so that all of it is on the page. */
      @media print {
        html,
        body,
        :has([data-testid="list"]),
        [data-testid="list"] {
          display: block !important;
          position: static !important;
          height: auto !important;
          overflow: visible !important;
          transform: none !important;
          background: #fff !important;
          color-scheme: light !important;
          print-color-adjust: exact;
        }
        [data-testid="list"] > * {
          display: block !important;
          margin: auto !important;
        }
        [data-testid="list"] > * > * {
          break-inside: avoid;
        }
        /* A heading stays with the cards under it. */
        [data-testid="list"] > * > :not(:has(button)) {
          break-after: avoid;
        }
        :is([data-screen-only], [data-covered], #frame) {
          display: none !important;
        }
      }

      #frame {
        position: fixed;
        inset: 0;
        background: var(--panel);
        color: var(--quiet);
        font:
          16px/22px system-ui,
          sans-serif;
        text-align: center;
      }
      #frame .column {
        display: flex;
        flex-direction: column;
        height: 100%;
        margin: auto;
        background: var(--page);
      }
      #frame .name {
        padding-top: env(safe-area-inset-top);
        background: var(--panel);
        box-shadow: 0 4px 20px var(--glow);
        color: var(--text);
        font:
          700 16px/64px SpaceGrotesk_700Bold,
          system-ui,
          sans-serif;
      }
      #frame .waiting {
        margin: auto;
        padding: 32px;
      }
      #frame .spinner {
        width: 28px;
        height: 28px;
        margin: auto;
        border: 3px solid var(--glow);
        border-top-color: var(--primary);
        border-radius: 50%;
      }
      #frame .advice {
        visibility: hidden;
        animation: appear 0s 15s forwards;
      }
      @media (prefers-reduced-motion: no-preference) {
        #frame .spinner {
          animation: turn 1s linear infinite;
        }
      }
      @keyframes turn {
        to {
          transform: rotate(1turn);
        }
      }
      @keyframes appear {
        to {
          visibility: visible;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <div id="frame" data-testid="loading-frame">
      <div class="column">
        <div class="name">Setup Randomizer</div>
        <div class="waiting">
          <div class="spinner" role="progressbar" aria-label="Loading"></div>
          <noscript><p>Setup Randomizer needs JavaScript.</p></noscript>
          <p class="advice">Still loading. Check your connection, then reload the page.</p>
        </div>
      </div>
    </div>
  </body>
</html>
