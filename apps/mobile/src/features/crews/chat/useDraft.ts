import { useEffect, useState } from "react";

import { useAccount } from "../../../account/AccountContext";
import { findLocalValue, saveLocalValue } from "../../../repositories/localValues";
import { useServices } from "../../../services/ServicesContext";

/** The unsent text of a chat. It survives leaving the screen and a relaunch. */
export function useDraft(crewId: string): [string, (text: string) => void] {
  const { database } = useAccount();
  const { reportError } = useServices().crashReporter;
  const [text, setText] = useState<string | null>(null);
  const valueName = `messageDraft:${crewId}`;

  useEffect(() => {
    findLocalValue<string>(database, valueName).then(
      (storedText) => setText((typedText) => typedText ?? storedText),
      reportError,
    );
  }, [database, valueName, reportError]);

  function saveDraft(typedText: string): void {
    setText(typedText);
    saveLocalValue(database, valueName, typedText).catch(reportError);
  }

  return [text ?? "", saveDraft];
}
