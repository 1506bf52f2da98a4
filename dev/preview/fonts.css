@font-face {
  font-family: 'NotoSans-Regular';
  font-weight: 100 900;
  src: url('../../src/assets/fonts/NotoSans-Regular.ttf');
}

@font-face {
  font-family: 'NotoSans-Medium';
  font-weight: 100 900;
  src: url('../../src/assets/fonts/NotoSans-Medium.ttf');
}

@font-face {
  font-family: 'NotoSans-Bold';
  font-weight: 100 900;
  src: url('../../src/assets/fonts/NotoSans-Bold.ttf');
}
