export { OwnAvatar } from "./OwnAvatar";
