#system-banners {
  position: fixed;
  inset: 64px 8px auto;
  z-index: 10000;
  display: grid;
  gap: 8px;
}

.system-banner,
.system-settings {
  padding: 12px 16px;
  border: 0;
  border-radius: 16px;
  background: #2c2e31;
  box-shadow: 0 4px 20px rgb(0 0 0 / 30%);
  color: #fff;
  font: 14px/20px NotoSans-Regular;
}

.system-banner {
  position: relative;
  padding-right: 44px;
  overflow-wrap: anywhere;
}

.system-banner > *,
.system-banner strong {
  display: block;
  margin: 0;
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  text-align: left;
  white-space: pre-line;
}

.system-banner small {
  color: #c4c7cc;
  font-size: 12px;
}

.system-banner strong,
.system-settings strong {
  font-family: NotoSans-Bold;
  font-weight: normal;
}

.system-banner-close {
  position: absolute;
  inset: 0 0 auto auto;
  width: 44px;
  height: 44px;
  font-size: 20px;
  text-align: center;
}

.system-settings form {
  display: grid;
  gap: 12px;
  width: 220px;
}

.system-settings label {
  display: flex;
  justify-content: space-between;
  text-transform: capitalize;
}

.browser-scanner,
.browser-scanner > * {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  object-fit: cover;
}

.browser-scanner {
  background: radial-gradient(circle at 50% 45%, #3a403c, #121413 80%);
}

.browser-scanner[data-torch='true'] {
  filter: brightness(1.5);
}

.browser-scanner input {
  opacity: 0;
  cursor: pointer;
}

.browser-date-picker {
  box-sizing: border-box;
  height: 52px;
  padding: 0 16px;
  border: 0;
  border-radius: 12px;
  font: 15px NotoSans-Regular;
}

.browser-pdf-viewer {
  flex: 1 1 0;
  overflow-y: auto;
  padding: 12px 12px 0;
  background: rgb(128 128 128 / 20%);
}

.browser-pdf-viewer canvas {
  display: block;
  width: 100%;
  margin-bottom: 12px;
  box-shadow: 0 1px 4px rgb(0 0 0 / 20%);
}
