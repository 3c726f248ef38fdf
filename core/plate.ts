/** Groups a stored plate as it is painted: KA01AB1234 reads KA 01 AB 1234. */
export const formatPlate = (plate: string): string =>
  plate.match(/[A-Z]+|\d{1,4}?(?=\d{4}$)|\d+/g)?.join(" ") ?? plate;
