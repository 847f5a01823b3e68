import type { FillSeats } from "@randomizer/engine";
import { josa } from "es-hangul";
import type { Words } from "./words";

/** What a setup calls its seats: each player's name, or else the seat's number. */
export interface SeatNames {
  of(seat: number): string;
  /** Whether anyone must count chairs to find their seat. */
  hasNumbers: boolean;
  inNotes: FillSeats;
}

/** A seat in a note: "Seat {first}" or "{first}번 자리", with any particle that a name would change. */
const SEAT_IN_NOTE = /(\b[Ss]eat )?\{(first|last)\}(번 자리(?:(가|는|를|와|로)(?![가-힣]))?)?/g;
const PARTICLES = { 가: "이/가", 는: "은/는", 를: "을/를", 와: "와/과", 로: "으로/로" } as const;
/** How a name that does not end in Hangul is read is not known, so both forms are given. */
const EITHER_PARTICLE = { 가: "이(가)", 는: "은(는)", 를: "을(를)", 와: "와(과)", 로: "(으)로" };

type Particle = keyof typeof PARTICLES;

export function seatNamesFor(
  { names = [], seats }: { names?: readonly string[]; seats: readonly unknown[] },
  { t }: Words
): SeatNames {
  const given = seats.map((_, index) => names[index] ?? "");
  const isUnique = (name: string): boolean =>
    name !== "" && given.indexOf(name) === given.lastIndexOf(name);

  function of(seat: number): string {
    const name = given[seat - 1] ?? "";
    if (isUnique(name)) return name;
    return name ? `${name} (${t("result.seat", { seat })})` : t("result.seat", { seat });
  }

  const inNotes: FillSeats = (text, figures) =>
    text.replace(
      SEAT_IN_NOTE,
      (_, before = "", figure: "first" | "last", after = "", particle?: Particle) => {
        const seat = figures[figure];
        const name = given[seat - 1];
        if (!name) return `${before}${seat}${after}`;
        if (!particle) return of(seat);
        const isHangul = /[가-힣]$/.test(name);
        return (
          of(seat) + (isHangul ? josa.pick(name, PARTICLES[particle]) : EITHER_PARTICLE[particle])
        );
      }
    );

  return { of, hasNumbers: !given.every(isUnique), inNotes };
}
