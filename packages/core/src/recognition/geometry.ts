export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** A rectangle in a picture's pixels, from its top left corner. */
export interface Box extends Point, Size {}
