@font-face {
  font-family: Inter;
  font-weight: 400;
  src: url(/static/fonts/Inter-Regular.ttf);
}
@font-face {
  font-family: Inter;
  font-weight: 500;
  src: url(/static/fonts/Inter-Medium.ttf);
}
@font-face {
  font-family: Inter;
  font-weight: 600;
  src: url(/static/fonts/Inter-SemiBold.ttf);
}
@font-face {
  font-family: Inter;
  font-weight: 700;
  src: url(/static/fonts/Inter-Bold.ttf);
}
@font-face {
  font-family: MaterialIcons-Regular;
  src: url(/static/icons/MaterialIcons.ttf);
}
