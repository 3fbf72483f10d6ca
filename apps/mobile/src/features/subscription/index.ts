export { showUpgradePrompt, UpgradePromptHost } from "./UpgradePrompt";
