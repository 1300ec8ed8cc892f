/** A member's own photos, under her id, or the photos of a post, under the post's. */
export interface Album {
  album: 'users' | 'posts';
  albumId: string;
}

export interface PhotoAddress extends Album {
  id: string;
}

/** Tables and columns are camelCase here and snake_case in SQL. */
export interface MediaTables {
  photos: PhotoAddress & {
    /** Who uploaded it. It counts toward her total, and goes with her account. */
    userId: string;
    width: number;
    height: number;
    /** Of both sizes together. */
    bytes: number;
    createdAt: Date;
  };
}
