html,
body,
#root {
  height: 100%;
}
body {
  margin: 0;
  overflow: hidden;
  overscroll-behavior: none;
  background: #0d1117;
  -webkit-user-select: none;
  user-select: none;
  touch-action: manipulation;
}
/* Korean breaks its lines between words. */
:lang(ko) {
  word-break: keep-all;
}
#root {
  display: flex;
}
* {
  scrollbar-width: thin;
  scrollbar-color: #80808080 transparent;
}
#starting {
  margin: auto;
  padding: 24px;
  max-width: 420px;
  color: #98a2b0;
  font: 15px/1.4 sans-serif;
  text-align: center;
}
#starting path {
  fill: none;
  stroke: #4fd69c;
  stroke-width: 2;
  animation: tick 0.8s linear infinite;
}
@keyframes tick {
  to {
    transform: translateX(-32px);
  }
}
