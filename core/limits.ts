/** Sizes above which input is refused. Each is set well above real use. */
export const LIMITS = {
  nameChars: 100,
  cityChars: 60,
  addressChars: 300,
  plateChars: 15,
  noteChars: 300,
  bookingNotesChars: 1000,
  messageTitleChars: 120,
  messageBodyChars: 1000,
  checklistItems: 30,
  checklistItemChars: 120,
  pushTokenChars: 200,
  searchChars: 100,
  /** An amount, date, time or pin in a form. A maps link is the longest. */
  typedValueChars: 4000,
  /** Accents and vowel signs in a row. Unicode's own limit for safe text is the same. */
  marksOnALetter: 30,
  passwordChars: { min: 8, max: 200 },
  radiusKm: { min: 2, max: 15 },
  jobPayoutPaise: 100_000_00,
  payoutPaise: 10_000_000_00,
  repeatDays: 31,
  eventsPerRequest: 200,
  eventsPerJob: 2000,
  pingsPerRequest: 500,
  flagsPerRequest: 100,
  offersPerAccept: 200,
  pageItems: 50,
  jsonBytes: 256 * 1024,
  jsonDepth: 8,
  photoBytes: 10 * 1024 * 1024,
  photoPixels: 64_000_000,
} as const;

/** So many in so many minutes. Many partners share one carrier address, so those are generous. */
export const RATE_LIMITS = {
  callsPerAccount: { max: 3000, minutes: 1 },
  publicCallsPerAddress: { max: 6000, minutes: 1 },
  signInsPerAddress: { max: 600, minutes: 1 },
  signUpsPerAddress: { max: 600, minutes: 60 },
  guessesPerPhone: { max: 10, minutes: 15 },
} as const;
