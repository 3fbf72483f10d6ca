import "./workbench.css";

import { type ReactElement, useState } from "react";

import type { PreviewHandle } from "../phone/previewHandle";
import { ControlPanel } from "./ControlPanel";

function getViewUrl(viewName: string): string {
  const query = new URLSearchParams(window.location.search);
  query.set("view", viewName);
  return `/?${query}`;
}

export function Workbench(): ReactElement {
  const [phone, setPhone] = useState<PreviewHandle>();
  return (
    <main className="workbench">
      <iframe
        className="workbench-phone"
        title="Phone"
        src={getViewUrl("phone")}
        onLoad={(event) => setPhone(event.currentTarget.contentWindow?.spindrift)}
      />
      <iframe className="workbench-watch" title="Watch" src={getViewUrl("watch")} />
      {phone && <ControlPanel phone={phone} />}
    </main>
  );
}
