export { AddClipButton } from "./add/AddClipButton";
export { ClipSection } from "./list/ClipSection";
export { invalidateClipLists } from "./queries";
export { ClipUploadHost } from "./upload/ClipUploadHost";
export { UploadList } from "./upload/UploadList";
export { listUploads } from "./upload/uploadRepository";
