/* react-native-web ignores the textAlign prop of TextInput. */
html[dir='rtl'] :is(input, textarea) {
  text-align: right;
}

html[dir='rtl'] ::placeholder {
  unicode-bidi: plaintext;
}

/* The web slider measures a drag from its left edge. The native sliders mirror themselves. */
[role='slider'] {
  direction: ltr;
}

/* Outfit has no Arabic glyphs, and a browser's fallback font would lose the weight. */
@font-face {
  font-family: Outfit-SemiBold;
  src: local('Noto Sans Arabic Bold'), local('Geeza Pro Bold'), local('Segoe UI Bold');
  unicode-range: U+0600-06FF;
}

@font-face {
  font-family: Outfit-Bold;
  src: local('Noto Sans Arabic Bold'), local('Geeza Pro Bold'), local('Segoe UI Bold');
  unicode-range: U+0600-06FF;
}

@font-face {
  font-family: Outfit-ExtraBold;
  src: local('Noto Sans Arabic Bold'), local('Geeza Pro Bold'), local('Segoe UI Bold');
  unicode-range: U+0600-06FF;
}
