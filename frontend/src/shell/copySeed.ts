import { isRepeatedBySeed, type Setup } from "@randomizer/engine";
import type { Words } from "../i18n/words";
import { copyText } from "../services/clipboard";
import { toast } from "../store/messages";

/** The seed of an edited setup would give another one, so that is not copied. */
export async function copySeed(setup: Setup, { t }: Words): Promise<void> {
  if (!isRepeatedBySeed(setup)) return toast(t("seed.edited"));
  toast(t((await copyText(String(setup.seed))) ? "seed.copied" : "seed.notCopied"));
}
