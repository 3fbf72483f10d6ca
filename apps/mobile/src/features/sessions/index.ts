export { getSessionTitle } from "./sessionText";
