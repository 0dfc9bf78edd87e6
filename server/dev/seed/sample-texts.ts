function splitNames(text: string): string[] {
  return text.split(',').map((name) => name.trim());
}

// Invented for the sample data. Some first names repeat on purpose.
export const FIRST_NAMES = splitNames(`
  Aaliyah, Mateo, Zoë, Kwame, Hannah, Yusuf, Mei, Diego, Imani, Eli, Søren, Fatima, Andre, Chloé,
  Ravi, Naomi, Tomás, Keisha, Owen, Jiwoo, Leila, Marcus, Inès, Dev, Tess, Oluwaseun, Clara, Hiro,
  Camila, Jonah, Nguyệt, Malik, Esther, Rafael, Anya, Sam, Nia, Łukasz, Grace, Omar, Yuki, Caleb,
  Valentina, Arjun, Ruth, Jamal, Siobhán, Felix, Adaeze, Ben, Xiaowen, Isaiah, Lucía, Kai, Miriam,
  Thiago, Wren, Tariq, Elena, Jordan, Ayşe, Darius, Nora, José, Tenzin, Bea, Дмитрий, Simone, Ethan,
  Anjali, Miles, Renée, Kofi, Lily, Alex, Noor, Gabriel, Hana, Desmond, Carmen, Jun, Talia, André,
  Maeve, Idris, Rosa, Quinn, ليلى, Nikhil, Jade, Emeka, Freya, Santiago, Mary Kate, Zain, Odette,
  Wes, Farah, Björn, Tamika, Leo, Shreya, D’Andre, Iris, Minh, נועה, Hugo, Zuri, Sam, Paloma, Ezra,
  Mina, Jean-Luc, Ada, Cyrus, Noemí, Rowan, Ελένη, Micah, Aiko, Joaquín, Dara, Alex, Lena, Tunde,
  Vivian, Emil, Ananya, Reggie, Marisol, Asher, Kiara, Jordan, Oona, Bilal, Celeste, Ian, Yesenia,
  Hannah, Niko`);

// The rest of FIRST_NAMES are feminine.
export const MASCULINE_FIRST_NAMES = splitNames(`
  Mateo, Kwame, Yusuf, Diego, Eli, Søren, Andre, Ravi, Tomás, Owen, Marcus, Dev, Hiro, Jonah, Malik,
  Rafael, Łukasz, Omar, Caleb, Arjun, Jamal, Felix, Ben, Isaiah, Thiago, Tariq, Darius, José,
  Дмитрий, Ethan, Miles, Kofi, Gabriel, Desmond, André, Idris, Nikhil, Emeka, Santiago, Zain, Wes,
  Björn, Leo, D’Andre, Hugo, Ezra, Jean-Luc, Cyrus, Micah, Joaquín, Tunde, Emil, Reggie, Asher,
  Bilal, Ian, Niko`);
export const UNISEX_FIRST_NAMES = splitNames(`
  Jiwoo, Oluwaseun, Sam, Yuki, Kai, Wren, Jordan, Tenzin, Alex, Jun, Quinn, Minh, Rowan, Dara`);

// The two lists have coprime lengths, so cycling through both repeats no bio before their product.
export const BIO_INTRODUCTIONS = [
  'Third-grade teacher with a serious library habit.',
  'Line cook who never brings work home, only leftovers.',
  'Just moved from Chicago for a job in publishing.',
  'Grad student in public health.',
  'Bike mechanic. Yes, I’ll look at yours.',
  'Software engineer, in the office three days a week.',
  'Illustrator with more plants than furniture.',
  'Physical therapist training for my first marathon.',
  'Paralegal by day, choir alto on Tuesdays.',
  'Born in Queens, finally crossing the border.',
  'Sound engineer who owns very good headphones.',
  'Social worker and committed crossword person.',
  'Architect. I will measure the living room.',
  'Barista saving up for a ceramics studio.',
  'New in town from Atlanta and still buying coats.',
  'Documentary editor, mostly working from home.',
  'Pharmacist with a soft spot for bad movies.',
  'City planner who takes the bus for fun.',
  'Stage manager, so the chore chart will be laminated.',
  'Accountant on weekdays, climber on weekends.',
  'Museum educator and stoop sale regular.',
  'Medical resident. You may rarely see me.',
  'Carpenter. The shelves are on me.',
  'Translator, fluent in three languages and one soup.',
  'Florist, so there are always spare tulips.',
  'My roommate of five years got married.',
  'Data analyst and community garden volunteer.',
  'Reporter covering schools and city hall.',
  'Back in Brooklyn after two years in Lisbon.',
];

export const BIO_PREFERENCES = [
  'Happy to share dinner, happy to share silence.',
  'I cook too much and need help eating it.',
  'Hoping to stay put for a few years.',
  'Rent is always on time, and so is the recycling.',
  'Near the G train would be a dream.',
  'I’d sooner talk it out than leave a note.',
  'Comes with a good couch and a cast-iron pan.',
  'Weekends are for the park and the farmers market.',
  'Natural light matters more to me than square feet.',
  'Up for a Sunday movie, never offended by a no.',
  'Away about one weekend a month.',
  'Shoes off at the door, kettle always on.',
  'Friends would be great, friendly is plenty.',
];
