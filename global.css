@tailwind base;
@tailwind components;
@tailwind utilities;

/* A browser would scroll this frame to reach the focus in a sheet that is still sliding in. */
.sheet-frame > div {
  overflow: clip !important;
}
