import type { StoreFields } from "@awning/contract";

const STORE_TYPES = [
  { noun: "Noodle House", category: "Restaurant" },
  { noun: "Tea", category: "Café and tea" },
  { noun: "Mart", category: "Convenience" },
  { noun: "Barbers", category: "Hair and beauty" },
  { noun: "Pharmacy", category: "Pharmacy" },
  { noun: "Hardware", category: "Hardware" },
  { noun: "Bakery", category: "Bakery" },
  { noun: "Flowers", category: "Florist" },
  { noun: "Grocers", category: "Grocery" },
  { noun: "Café", category: "Café and tea" },
  { noun: "Laundry", category: "Services" },
  { noun: "Dumplings", category: "Restaurant" },
  { noun: "Cycles", category: "Services" },
];
const NAME_PREFIXES =
  "Golden,Sunrise,Fresh,Blue Bay,Corner,Maple,Lotus,Jade,Orchard,Willow,Night Owl,Metro,River,Red Lantern,Silver Moon,Bamboo,Auntie Mei's".split(
    ",",
  );
const CONTACT_NAMES =
  "Zhou Min,Wang Fang,Li Jun,Chen Jing,Liu Yang,Huang Tao,Wu Xia,Xu Bo,Sun Li,Ma Qiang,Guo Yan".split(
    ",",
  );
const STREETS =
  "Canal Street,Mill Lane,Station Road,Market Square,Ferry Road,Temple Street,Park Avenue".split(
    ",",
  );

const CATEGORIES = [...new Set(STORE_TYPES.map((type) => type.category))];
const DISTRICTS = ["Riverside", "Old Town", "Harbour", "North Gate", "University"];

export const LOOKUP_ROWS = [
  ...CATEGORIES.map((name) => ({ kind: "category" as const, name })),
  ...DISTRICTS.map((name) => ({ kind: "district" as const, name })),
];

/** Returns the element at `index`, wrapping around. */
export function getCyclicElement<Element>(elements: readonly Element[], index: number): Element {
  return elements[index % elements.length] as Element;
}

/** The list lengths are coprime, so the first 221 indexes give distinct names. */
export function generateStoreFields(index: number): StoreFields {
  const { noun, category } = getCyclicElement(STORE_TYPES, index);
  const serialNumber = String(index + 101).padStart(4, "0");
  return {
    name: `${getCyclicElement(NAME_PREFIXES, index)} ${noun}`,
    category,
    contactName: getCyclicElement(CONTACT_NAMES, index),
    contactPhone: `138${serialNumber.padStart(8, "0")}`,
    address: `${((index * 37) % 180) + 12} ${getCyclicElement(STREETS, index)}`,
    district: getCyclicElement(DISTRICTS, index),
    licenceNo: index % 9 === 8 ? null : `9131 0000 TEST ${serialNumber}`,
  };
}
