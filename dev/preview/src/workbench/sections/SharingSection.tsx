import type { SharedItem } from "@spindrift/fakes/src/sharing";
import type { ReactElement } from "react";
import { useStore } from "zustand";

import { Section, type SectionProps } from "../Section";

function SharedItemView({ item }: { item: SharedItem }): ReactElement {
  if (item.kind === "text") return <p>{item.text}</p>;
  const href =
    item.kind === "image" ? item.uri : `data:${item.mimeType},${encodeURIComponent(item.content)}`;
  return (
    <a href={href} download={item.fileName}>
      {item.kind === "image" ? <img src={href} alt={item.fileName} width={135} /> : item.fileName}
    </a>
  );
}

export function SharingSection({ phone: { sharing } }: SectionProps): ReactElement {
  const lastItem = useStore(sharing.store).items.at(-1);
  return (
    <Section title="Share sheet">
      {lastItem ? <SharedItemView item={lastItem} /> : <p>Nothing has been shared.</p>}
    </Section>
  );
}
