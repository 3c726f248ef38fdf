// Today's name first, then old names and other spellings. No such table is complete, so applicants
// are offered the company's own cities, and staff see a new one before they approve.
const CITIES = [
  ["Agra", "आगरा"],
  ["Ahmedabad", "Amdavad", "अहमदाबाद"],
  ["Belagavi", "Belgaum"],
  ["Bengaluru", "Bangalore", "Banglore", "Bengalooru", "बेंगलुरु", "बेंगलुरू", "बैंगलोर", "बंगलोर", "ಬೆಂಗಳೂರು"],
  ["Bhopal", "भोपाल"],
  ["Chandigarh", "चंडीगढ़"],
  ["Chennai", "Madras", "चेन्नई", "சென்னை"],
  ["Chhatrapati Sambhajinagar", "Sambhajinagar"],
  ["Coimbatore", "Kovai"],
  ["Delhi", "New Delhi", "Dilli", "दिल्ली", "नई दिल्ली"],
  ["Faridabad", "फ़रीदाबाद"],
  ["Ghaziabad", "ग़ाज़ियाबाद"],
  ["Gurugram", "Gurgaon", "गुरुग्राम", "गुड़गांव"],
  ["Guwahati", "Gauhati"],
  ["Hubballi", "Hubli"],
  ["Hyderabad", "हैदराबाद"],
  ["Indore", "इंदौर", "इन्दौर"],
  ["Jaipur", "जयपुर"],
  ["Jalandhar", "Jullundur"],
  ["Kalaburagi", "Gulbarga"],
  ["Kanpur", "Cawnpore", "कानपुर"],
  ["Kochi", "Cochin"],
  ["Kolkata", "Calcutta", "कोलकाता", "কলকাতা"],
  ["Kozhikode", "Calicut"],
  ["Lucknow", "लखनऊ"],
  ["Mangaluru", "Mangalore"],
  ["Mumbai", "Bombay", "मुंबई", "मुम्बई", "बम्बई"],
  ["Mysuru", "Mysore"],
  ["Nagpur", "नागपुर"],
  ["Nashik", "Nasik"],
  ["Noida", "नोएडा"],
  ["Panaji", "Panjim"],
  ["Patna", "पटना"],
  ["Prayagraj", "Allahabad", "प्रयागराज", "इलाहाबाद"],
  ["Puducherry", "Pondicherry"],
  ["Pune", "Poona", "पुणे"],
  ["Shimla", "Simla"],
  ["Surat", "सूरत"],
  ["Thane", "ठाणे"],
  ["Thiruvananthapuram", "Trivandrum"],
  ["Thrissur", "Trichur"],
  ["Tiruchirappalli", "Trichy", "Tiruchi"],
  ["Vadodara", "Baroda"],
  ["Varanasi", "Benares", "Banaras", "वाराणसी", "बनारस"],
  ["Vijayawada", "Bezawada"],
  ["Visakhapatnam", "Vizag", "Vishakhapatnam"],
] as const;

const squeeze = (name: string) =>
  name
    .normalize("NFKD")
    .replace(/[\u0300-\u036f]|[\s\p{P}\p{Cf}]/gu, "")
    // Hindi is spelt with or without the nukta, and with either nasal mark.
    .replace(/\u093c/g, "")
    .replace(/\u0901/g, "\u0902")
    .toLowerCase();

const todaysNames = new Map(
  CITIES.flatMap((names) => names.map((name) => [squeeze(name), names[0]] as const)),
);

/** The name to store and show: today's name for a listed city, less any locality or state. */
export const cityName = (typed: string): string =>
  [typed, ...typed.split(/[,(/]/)].map((part) => todaysNames.get(squeeze(part))).find(Boolean) ??
  typed;

/** Equal for all spellings of one city. */
export const cityKey = (typed: string): string => squeeze(cityName(typed));
