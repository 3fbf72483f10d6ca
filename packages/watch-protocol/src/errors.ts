/** The bytes do not follow the wire format. */
export class DecodeError extends Error {}

/** The other device speaks another protocol version. */
export class VersionError extends DecodeError {}

/** The connection closed or timed out. */
export class LinkError extends Error {}
