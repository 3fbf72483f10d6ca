import { type ReactElement, useState } from "react";
import { useStore } from "zustand";

import { Section, type SectionProps } from "../Section";

export function LinkSection({ phone: { links } }: SectionProps): ReactElement {
  const [url, setUrl] = useState("spindrift://join/DAWN24");
  const { browserUrl } = useStore(links.store);
  return (
    <Section title="Links">
      <label>
        URL
        <input value={url} onChange={({ target }) => setUrl(target.value)} />
      </label>
      <button type="button" onClick={() => links.openUrl(url)}>
        Open link
      </button>
      {browserUrl && <p>Opened in the browser: {browserUrl}</p>}
    </Section>
  );
}
