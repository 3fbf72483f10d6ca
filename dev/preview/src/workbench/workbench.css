.workbench {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  align-items: flex-start;
  justify-content: center;
  gap: 32px;
  padding: 24px;
  overflow: auto;
  background: #06151f;
  color: #f2f7f9;
  font:
    14px / 1.4 system-ui,
    sans-serif;
}

.workbench-phone {
  box-sizing: content-box;
  width: 390px;
  height: clamp(568px, 100vh - 68px, 844px);
  border: 10px solid #203a4a;
  border-radius: 48px;
}

.workbench-watch {
  width: 310px;
  height: 600px;
  border: 0;
}

.workbench-panel {
  display: grid;
  gap: 12px;
  width: 360px;
  max-height: calc(100vh - 48px);
  overflow-y: auto;
}

.workbench h1 {
  font-size: 20px;
  font-weight: 700;
}

.workbench section {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
  padding: 14px;
  border-radius: 14px;
  background: #102634;
}

.workbench :is(h2, p, ul) {
  width: 100%;
}

.workbench h2 {
  color: #9db2be;
  font-size: 12px;
  font-weight: 600;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}

.workbench label {
  display: flex;
  align-items: center;
  gap: 8px;
}

.workbench :is(button, select, input:not([type="checkbox"], [type="radio"], [type="range"])) {
  padding: 6px 12px;
  border-radius: 8px;
  background: #203a4a;
  color: inherit;
}

.workbench button:hover {
  background: #2c4f64;
}

.workbench code {
  color: #3ee6d2;
  user-select: all;
}
