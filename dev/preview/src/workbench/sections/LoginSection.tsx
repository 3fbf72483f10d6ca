import { type ReactElement, useEffect, useId, useState } from "react";

import { apiUrl } from "../../pageOptions";
import { Section } from "../Section";

// The riders that the server's dev entry seeds.
const TEST_LOGINS = [
  { email: "free@spindrift.test", description: "beginner" },
  { email: "member@spindrift.test", description: "paid expert" },
  { email: "new@spindrift.test", description: "not onboarded" },
];
const POLL_INTERVAL_MS = 2000;

async function fetchMailedCode(email: string): Promise<string | null> {
  const response = await fetch(`${apiUrl}/dev/mail?${new URLSearchParams({ email })}`);
  return response.ok ? (await response.json()).code : null;
}

export function LoginSection(): ReactElement {
  const [email, setEmail] = useState("");
  const [code, setCode] = useState<string | null>(null);
  const groupName = useId();

  useEffect(() => {
    setCode(null);
    if (!email) return;
    const updateCode = (): void => void fetchMailedCode(email).then(setCode, () => setCode(null));
    updateCode();
    const timer = setInterval(updateCode, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [email]);

  return (
    <Section title="Test logins">
      {TEST_LOGINS.map((login) => (
        <label key={login.email}>
          <input
            type="radio"
            name={groupName}
            checked={email === login.email}
            onChange={() => setEmail(login.email)}
          />
          <code>{login.email}</code> {login.description}
        </label>
      ))}
      <label>
        Mailbox
        <input type="email" value={email} onChange={(event) => setEmail(event.target.value)} />
      </label>
      <p>
        Mailed code:{" "}
        {code ? <code>{code}</code> : "pick a mailbox, then ask for a code on the phone"}
      </p>
    </Section>
  );
}
