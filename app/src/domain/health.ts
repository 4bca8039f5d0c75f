// Stored and exported as they are spelled here. wording/ has what the owner reads.

export const BARRIERS = ['condom', 'other barrier'] as const;

export const METHODS = [
  ...BARRIERS,
  'PrEP',
  'doxy-PEP',
  'pill',
  'IUD',
  'implant or injection',
  'ring or patch',
  'withdrawal',
  'emergency contraception',
] as const;

export const INFECTIONS = [
  'chlamydia',
  'gonorrhoea',
  'HIV',
  'syphilis',
  'hepatitis B',
  'hepatitis C',
  'herpes',
  'HPV',
  'trichomoniasis',
  'mycoplasma',
] as const;

export type Method = (typeof METHODS)[number];
export type Infection = (typeof INFECTIONS)[number];

export const isMethod = (name: string): name is Method => (METHODS as readonly string[]).includes(name);

export const isInfection = (name: string): name is Infection =>
  (INFECTIONS as readonly string[]).includes(name);
