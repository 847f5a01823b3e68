import type { TFunction } from "i18next";
import { copyText } from "../services/clipboard";
import { toast } from "./messages";

export async function copySeed(seed: number, t: TFunction): Promise<void> {
  toast(t((await copyText(String(seed))) ? "seed.copied" : "seed.notCopied"));
}
