import { readdirSync } from "node:fs";
import { builtInGame } from "../../__tests__/builtInGame";
import { seatNamesFor } from "../seatNames";
import { wordsIn } from "../words";

const namesIn = (language, names) => seatNamesFor({ names, seats: [1, 2, 3] }, wordsIn(language));
const figures = { first: 1, last: 3 };

test("a seat has its name, and its number where the name is missing or shared", () => {
  const { of, hasNumbers } = namesIn("en", ["Sam", "", "Sam", "Ana"]);
  expect([1, 2, 3].map(of)).toEqual(["Sam (Seat 1)", "Seat 2", "Sam (Seat 3)"]);
  expect([hasNumbers, namesIn("en", ["A", "B", "C", "A"]).hasNumbers]).toEqual([true, false]);
});

test.each([
  ["민준", "민준이 먼저, 민준은 끝"],
  ["지수", "지수가 먼저, 지수는 끝"],
  ["Zoë", "Zoë이(가) 먼저, Zoë은(는) 끝"],
  ["", "1번 자리가 먼저, 1번 자리는 끝"],
])("%p takes the right Korean particle", (name, text) => {
  const note = "{first}번 자리가 먼저, {first}번 자리는 끝";
  expect(namesIn("ko", [name]).inNotes(note, figures)).toBe(text);
});

test.each(["{last}", "{first}", "$&", "{{name}}", "$t(app.name)", "<b>", "#", "%"])(
  "the name %p stays text",
  (name) => {
    const seatNames = namesIn("en", [name, "", "Cy"]);
    expect(seatNames.inNotes("Seat {first}, then seat {last}.", figures)).toBe(`${name}, then Cy.`);
    expect(wordsIn("en").t("result.starts", { name: seatNames.of(1) })).toBe(`${name} starts`);
  }
);

test("no built-in note leaves the word for a seat beside a name", () => {
  const notes = readdirSync(`${__dirname}/../../../../backend/catalogue`)
    .filter((file) => file.endsWith(".json"))
    .flatMap((file) => builtInGame(file.replace(".json", "")).notes)
    .filter(({ text }) => /{(first|last)}/.test(text));
  expect(notes.length).toBeGreaterThan(5);
  for (const { text, textKo } of notes) {
    const filled = namesIn("ko", ["Ana", "Bo", "Ana2"]).inNotes(`${text} ${textKo}`, figures);
    expect(filled).not.toMatch(/seat Ana|Ana2?번|{(first|last)}/i);
  }
});
