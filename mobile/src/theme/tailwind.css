@tailwind base;
@tailwind components;
@tailwind utilities;

/* As on a phone, the user's font size enlarges text and leaves spacing as it is. */
html {
  font-size: 16px;
}
body {
  font-size: medium;
  font-synthesis: none;
}
