/** One branch: only the branch that printed a receipt has to accept it. */
export interface Store {
  id: string;
  name: string;
  colorHex: string;
  lat: number | null;
  lng: number | null;
  address: string | null;
  placeRef: string | null;
  createdAt: string;
}
