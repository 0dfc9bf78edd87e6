import { expect, test } from 'vitest';

import { createSearchableText, createSearchMatcher } from '../../src/shared/search';

function isMatch(searchText, text) {
  return createSearchMatcher(searchText)(createSearchableText(text));
}

test.each([
  ['Liam', 'Williamsburg Liam'],
  ['will', 'Near Williamsburg'],
  ['ZOE', 'Zoë'],
  ['soren lukasz', 'Łukasz and Søren'],
  ['istanbul', 'İstanbul'],
  ['darcy', 'D’Arcy'],
  ["d'arcy", 'D’Arcy'],
  ['D’Arcy', 'Darcy'],
  ['brien', "O'Brien"],
  ['bedstuy', 'Bed-Stuy'],
  ['“Bed-Stuy”, yoga. ', 'Climbing/yoga in Bed Stuy'],
  ['gudrun', 'Guðrún'],
  ['thor', 'Þór'],
  ['كيميا', 'کیمیا'],
  ['کیمیا', 'كيميا'],
  ['محمد', 'مُحَمَّد'],
  ['علیرضا', 'علی\u200cرضا'],
  ['رضا', 'علی\u200cرضا'],
  ['प्रि', 'प्रिया'],
  ['咲', '美咲'],
  ['민수', '김민수'],
  ['ชาย', 'สมชาย'],
  ['yoga', '我喜欢yoga'],
  ['٩٠٠', 'Up to $900'],
  ['c++ (a|b)* ^$ [\\', 'C++, a|b and ^$'],
  ['☕', 'coffee☕️'],
  ['\u202aMa\u00adya\u202c', 'Maya'],
])('%j matches %j', (searchText, text) => {
  expect(isMatch(searchText, text)).toBe(true);
});

test.each([
  ['Liam', 'Williamsburg'],
  ['ана', 'Светлана'],
  ['या', 'प्रिया'],
  ['maya yoga', 'Maya'],
  ['🐶', 'Maya'],
  ['|', 'Maya'],
])('%j does not match %j', (searchText, text) => {
  expect(isMatch(searchText, text)).toBe(false);
});
