<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="description" content="Legal, fair and reproducible board game setups." />
    <title>Setup Randomizer</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        background: #f5ecd7;
        touch-action: manipulation;
      }
      #root {
        display: flex;
      }
      :lang(ko) {
        word-break: keep-all;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #0e0e13;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Setup Randomizer needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
