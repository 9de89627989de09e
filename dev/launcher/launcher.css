.launcher {
  display: grid;
  align-content: start;
  gap: 12px;
  width: 100%;
  padding: 16px;
  overflow-y: auto;
  background: #3d547f linear-gradient(150deg, #3d547f, #8a5f62);
  color: white;
  font:
    13px Inter_400Regular,
    sans-serif;
}

.launcher h2 {
  font-size: 18px;
}

.launcher nav,
.launcher section,
.launcher figcaption {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.launcher figcaption {
  gap: 4px;
  margin: 6px 0;
  font-size: 11px;
}

.launcher > button,
.launcher nav button,
.launcher figcaption button {
  padding: 10px 12px;
  border-radius: 18px;
  background: rgb(0 0 0 / 35%);
  cursor: pointer;
}

.launcher .notification {
  display: grid;
  text-align: left;
  white-space: pre-line;
}
