export interface Point {
  x: number;
  y: number;
}

/** The origin is at the top left, in any unit. */
export type Strokes = Point[][];

/** A rectangle in fractions of the page as it is displayed, from its top left corner. */
export interface Placement {
  pageNumber: number;
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface Mark {
  strokes: Strokes;
  signerName: string;
  /** ASCII digits and separators only. */
  dateText: string;
  verificationUrl: string;
}

/** DER values: a PKCS #8 key, its certificate and the root certificate that issued that. */
export interface SigningCredentials {
  privateKey: Uint8Array;
  certificate: Uint8Array;
  rootCertificate: Uint8Array;
}
