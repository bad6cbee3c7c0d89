// The range of deposits in Germany and Austria; a crate may be priced with its bottles.
export const MIN_CONTAINER_CENTS = 8;
export const MAX_CONTAINER_CENTS = 50;
export const MIN_CRATE_CENTS = 75;
export const MAX_CRATE_CENTS = 700;
