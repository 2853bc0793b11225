test("Case (Phones): the app's tests run without what Hermes lacks", () => {
  expect(Intl.Segmenter).toBeUndefined();
  expect(Intl.PluralRules).toBeUndefined();
  expect(Intl.RelativeTimeFormat).toBeUndefined();
  expect([].toSorted).toBeUndefined();
  expect(Object.groupBy).toBeUndefined();
});
