export { getSessionTitle, getTrickName } from "./sessionText";
