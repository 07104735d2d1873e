body {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 40px;
  margin: 24px;
  background: #dfe3ee;
  color: #111827;
  font:
    14px/1.5 system-ui,
    sans-serif;
}
iframe {
  width: 390px;
  height: min(844px, calc(100vh - 68px));
  min-height: 640px;
  border: 10px solid #111827;
  border-radius: 40px;
}
aside {
  width: 440px;
}
h1,
h2 {
  margin: 16px 0 4px;
  color: #1a237e;
}
output {
  display: block;
  padding: 12px 16px;
  border-radius: 12px;
  background: white;
}
output strong {
  margin-right: 12px;
  font-size: 28px;
  letter-spacing: 4px;
  user-select: all;
}
td {
  padding: 3px 16px 3px 0;
}
code {
  user-select: all;
}
@media (max-width: 430px) {
  body {
    margin: 0;
  }
  iframe {
    width: 100vw;
    height: 100vh;
    border: 0;
    border-radius: 0;
  }
}
