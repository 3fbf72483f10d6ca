import type { ReactElement } from "react";

import { Section } from "../Section";

export function LoginSection(): ReactElement {
  return (
    <Section title="Test logins">
      <p>The development server logs each mailed code.</p>
    </Section>
  );
}
