.watch-view {
  display: flex;
  flex: 1;
  flex-direction: column;
  align-items: center;
  background: #06151f;
  color: #f2f7f9;
  font:
    14px / 1.4 system-ui,
    sans-serif;
}

.watch-case {
  position: relative;
  padding: 20px;
}

.watch-display {
  position: relative;
  display: flex;
  box-sizing: content-box;
  width: 240px;
  height: 240px;
  overflow: hidden;
  border: 10px solid #2a3a44;
  border-radius: 50%;
  user-select: none;
}

.watch-key {
  position: absolute;
  width: 24px;
  height: 44px;
  border: 0;
  border-radius: 7px;
  background: #4b606d;
  cursor: pointer;
  touch-action: none;
}

.watch-key:active {
  opacity: 0.6;
}

.watch-key-primary {
  top: 128px;
  right: 0;
  background: #3ee6d2;
}

.watch-key-secondary {
  top: 202px;
  right: 26px;
  rotate: 33deg;
}

.watch-key-tertiary {
  top: 54px;
  right: 26px;
  rotate: -33deg;
}

.watch-controls {
  display: grid;
  box-sizing: border-box;
  gap: 8px;
  width: 300px;
  padding: 14px;
  border-radius: 14px;
  background: #102634;
}

.watch-controls p {
  margin: 0;
  color: #9db2be;
}

.watch-controls label {
  display: flex;
  align-items: center;
  gap: 8px;
}

.watch-controls button {
  padding: 6px 12px;
  border: 0;
  border-radius: 8px;
  background: #203a4a;
  color: inherit;
  font: inherit;
}
