import { MAX_CATALOGUE_BYTES } from "@randomizer/engine";
import axios from "axios";
import * as v from "valibot";
import { apiUrl } from "./addresses";

const TIMEOUT_MS = 10_000;

const replySchema = v.object({ games: v.pipe(v.array(v.unknown()), v.nonEmpty()) });

/** The catalogue's entries, not yet validated. Rejects on anything but a list of them. */
export async function fetchCatalogue(controller: AbortController): Promise<unknown[]> {
  const baseURL = apiUrl();
  if (!baseURL) throw new Error("This build has no API_URL");

  // On iOS, axios's timeout counts idle time only, so a trickling reply needs its own deadline.
  const deadline = setTimeout(() => controller.abort(), TIMEOUT_MS);
  try {
    const { data } = await axios.get<string>("/catalogue", {
      baseURL,
      responseType: "text",
      timeout: TIMEOUT_MS,
      signal: controller.signal,
      // The XHR adapter does not enforce maxContentLength, and on Android `loaded` never grows.
      onDownloadProgress: ({ event }) => {
        const { responseText } = event.target as XMLHttpRequest;
        if (responseText.length > MAX_CATALOGUE_BYTES) controller.abort();
      },
    });
    if (controller.signal.aborted || data.length > MAX_CATALOGUE_BYTES)
      throw new Error("Reply refused");
    return v.parse(replySchema, JSON.parse(data)).games;
  } finally {
    clearTimeout(deadline);
  }
}
