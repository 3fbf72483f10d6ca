export { PrivacySummary } from "./about/PrivacySummary";
