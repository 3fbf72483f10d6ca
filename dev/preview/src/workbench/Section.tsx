import type { ReactElement, ReactNode } from "react";

import type { PreviewHandle } from "../phone/previewHandle";

export type SectionProps = { phone: PreviewHandle };

/** One stand-in's controls. Plain `button`, `label`, `input`, `select` and `p` are styled. */
export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <section aria-label={title}>
      <h2>{title}</h2>
      {children}
    </section>
  );
}
