/* As on Android, each weight is a family of its own, named after its file. */
@font-face {
  font-family: 'NotoSans-Regular';
  src: url('../src/assets/fonts/NotoSans-Regular.ttf');
}

@font-face {
  font-family: 'NotoSans-Medium';
  src: url('../src/assets/fonts/NotoSans-Medium.ttf');
}

@font-face {
  font-family: 'NotoSans-SemiBold';
  src: url('../src/assets/fonts/NotoSans-SemiBold.ttf');
}

@font-face {
  font-family: 'NotoSans-Bold';
  src: url('../src/assets/fonts/NotoSans-Bold.ttf');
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
  flex-direction: column;
}

body:has(> .phone-frame) {
  display: grid;
  place-items: center;
  background: #d9dce1;
}

.phone-frame {
  width: 390px;
  height: min(844px, 100vh - 48px);
  border: 8px solid #16181d;
  border-radius: 28px;
  background: #16181d;
  box-shadow: 0 16px 48px rgb(0 0 0 / 25%);
}

@media (prefers-color-scheme: dark) {
  body:has(> .phone-frame) {
    background: #33363d;
  }
}
