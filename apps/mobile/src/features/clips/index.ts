export { AddClipButton } from "./add/AddClipButton";
export { ClipSection } from "./list/ClipSection";
export { invalidateClipLists } from "./queries";
export { ClipUploadHost, requestUploadRun } from "./upload/ClipUploadHost";
export { UploadList } from "./upload/UploadList";
export { UploadRow } from "./upload/UploadRow";
export { type ClipUpload, listUploads } from "./upload/uploadRepository";
