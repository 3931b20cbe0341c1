// Hermes lacks these, so code that leans on them has to fail here too.
for (const name of ['PluralRules', 'DisplayNames', 'ListFormat', 'RelativeTimeFormat', 'Locale']) {
  delete Intl[name];
}
