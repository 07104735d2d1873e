@font-face {
  font-family: NotoSansLao-Regular;
  src: url('../../assets/fonts/NotoSansLao-Regular.ttf');
}
@font-face {
  font-family: NotoSansLao-SemiBold;
  src: url('../../assets/fonts/NotoSansLao-SemiBold.ttf');
}
@font-face {
  font-family: NotoSansLao-ExtraBold;
  src: url('../../assets/fonts/NotoSansLao-ExtraBold.ttf');
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}
html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}
#root {
  display: flex;
}
/* A phone draws neither scroll bars nor a focus ring inside a field. */
* {
  scrollbar-width: none;
}
input,
textarea {
  outline: none;
}
/* A multiline field on a phone grows with its text. */
textarea {
  field-sizing: content;
}
/* react-native-web ignores thumbColor while a switch is on. */
div:has(+ input[role='switch']) {
  background-color: white !important;
}
