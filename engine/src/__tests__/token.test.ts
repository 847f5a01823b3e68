import assert from "node:assert/strict";
import { test } from "node:test";
import * as fc from "fast-check";
import { drawSetup, encodeShare, encodeNames, findNames, findToken, openShare } from "..";
import { packNumbers, unpackNumbers } from "../share/packing";
import { checkValueOf } from "../share/token";
import { gameOf, settingsOf } from "./support/madeUpGame";

const game = gameOf({ hero: 9 }, [{ type: "hero" }]);
const { setup } = drawSetup(game, settingsOf(3, ["hero-2"]), 77);
const token = encodeShare(setup);

test("a link is found however it was pasted", () => {
  const link = `https://example.org/s/${token}`;
  for (const text of [
    link,
    token,
    `  ${link}\n`,
    `${link}/`,
    `${link}?utm_source=chat#top`,
    `Tonight: (${link}).`,
    `_${link}_`,
    `<${link}>!`,
    `${link}에서 확인`,
    link.toUpperCase(),
    link.replaceAll("_", "%5F"),
    link.replaceAll("_", "\\_"),
    `${link.slice(0, 40)}\r\n> ${link.slice(40)}\nsee you at 8`,
    `${link.slice(0, 40)}\u200b${link.slice(40)}`,
    `${link.slice(0, 40)}%E2%80%8B${link.slice(40)}`,
    `setuprandomizer://s/${token}`,
    `https://example.org/s/other and ${link}`,
  ]) {
    assert.deepEqual(openShare(findToken(text), [game]), { ok: true, setup }, text);
  }
  assert.equal(findToken("Spirits / Islands"), undefined);
});

test("each reason for not showing a setup is told apart", () => {
  const reasonWith = (games, text = token) => openShare(text, games).reason;
  const signed = (body) => `${body}_${checkValueOf(body)}`;
  assert.equal(reasonWith([]), "unknownGame");
  assert.equal(reasonWith([{ ...game, dataVersion: 2 }]), "olderData");
  assert.equal(reasonWith([game], encodeShare({ ...setup, dataVersion: 2 })), "newerData");
  assert.equal(reasonWith([{ ...game, ruleset: "newer" }]), "updateApp");
  assert.equal(reasonWith([game], signed("4_anything")), "updateApp");
  assert.equal(reasonWith([game], signed("1_anything")), "malformed");
  assert.equal(reasonWith([gameOf({ hero: 20 }, [{ type: "hero" }])]), "drawsDifferently");
  assert.equal(reasonWith([game], "a".repeat(8193)), "tooLong");
});

test("a stale link's settings lose unknown ids and have their count clamped", () => {
  const newer = gameOf({ hero: 1 }, [{ type: "hero" }], { dataVersion: 2, maxPlayers: 1 });
  assert.deepEqual(openShare(token, [newer]).settings, settingsOf(1));
});

test("arbitrary text is malformed", async () => {
  await fc.assert(
    fc.property(
      fc.string({ unit: "binary" }),
      (text) => openShare(findToken(text) ?? text, [game]).reason === "malformed"
    ),
    { seed: 1 }
  );
});

test("an unknown option or value in a link gives a message, never another setup", () => {
  const values = ["plain", "fancy"].map((id) => ({ id, name: id }));
  const withOption = gameOf({ hero: 9 }, [{ type: "hero" }], {
    options: [{ id: "mapSide", name: "Side", values }],
  });
  const fancy = drawSetup(withOption, { ...settingsOf(2), options: { mapSide: "fancy" } }, 1).setup;
  assert.deepEqual(openShare(encodeShare(fancy), [withOption]), { ok: true, setup: fancy });
  for (const options of [{ mapSide: "odd" }, { constructor: "fancy" }]) {
    const strange = encodeShare({ ...fancy, settings: { ...fancy.settings, options } });
    assert.deepEqual(openShare(strange, [withOption]), {
      ok: false,
      reason: "drawsDifferently",
      settings: settingsOf(2),
    });
    assert.deepEqual(
      drawSetup(withOption, { ...settingsOf(2), options }, 1),
      drawSetup(withOption, settingsOf(2), 1)
    );
  }
});

test("any set of numbers is packed and unpacked unchanged", async () => {
  const sets = fc.uniqueArray(fc.oneof(fc.nat(40), fc.nat(4000)));
  await fc.assert(
    fc.property(sets, (numbers) =>
      assert.deepEqual(
        unpackNumbers(packNumbers(numbers)),
        numbers.toSorted((a, b) => a - b)
      )
    ),
    { seed: 1 }
  );
});

test("an edit that cannot be replayed gives a message, never another setup", () => {
  const [head, check] = token.match(/^2(.*)(_\w{7})_\w{7}$/).slice(1);
  for (const edit of ["c3s1i0n99", "c3s9i0n1", "d77", "a0", "a9", "a3zzv", "d3s1i0l5", "c1n0"]) {
    const body = `3${head}_${edit}${check}`;
    assert.equal(
      openShare(`${body}_${checkValueOf(body)}`, [game]).reason,
      "drawsDifferently",
      edit
    );
  }
});

test("any names follow a link, however it is pasted, and damaged ones are dropped", async () => {
  const names = fc.array(fc.string({ unit: "grapheme", minLength: 1 }), {
    minLength: 1,
    maxLength: 6,
  });
  await fc.assert(
    fc.property(names, fc.nat(), (given, at) => {
      const link = `https://example.org/s/${token}${encodeNames(["", ...given])}`;
      for (const text of [
        link,
        `#1 tonight (${link}).`,
        `#news ${link}`,
        link.toUpperCase(),
        `${link}\nsee you`,
      ]) {
        assert.deepEqual([findToken(text), findNames(text)], [token, ["", ...given]]);
      }
      const cut = link.slice(0, -1 - (at % 12));
      assert.deepEqual([findToken(cut), findNames(cut)], [token, []]);
    }),
    { seed: 1 }
  );
  assert.equal(encodeNames(["", ""]), "");
});
