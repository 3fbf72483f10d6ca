export { ReceiptSyncHost } from "./ReceiptSyncHost";
export { showUpgradePrompt, UpgradePromptHost } from "./UpgradePrompt";
