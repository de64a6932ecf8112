<!doctype html>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width, initial-scale=1" />
<title>Terrabrief preview</title>
<link rel="icon" href="data:," />
<style>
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
  /* A phone draws no permanent scroll bars, and no outline around a focused input. */
  * {
    scrollbar-width: none;
  }
  input,
  textarea {
    outline: none;
  }
  /* Covered screens keep their layout, as on a phone. FlashList mounts every row under display: none. */
  [aria-hidden='true'][style*='display: none'] {
    display: flex !important;
    visibility: hidden;
  }
  @font-face {
    font-family: Inter-Regular;
    src: url(/src/assets/fonts/Inter-Regular.ttf);
  }
  @font-face {
    font-family: Inter-Medium;
    src: url(/src/assets/fonts/Inter-Medium.ttf);
  }
  @font-face {
    font-family: Inter-SemiBold;
    src: url(/src/assets/fonts/Inter-SemiBold.ttf);
  }
  @font-face {
    font-family: Inter-Bold;
    src: url(/src/assets/fonts/Inter-Bold.ttf);
  }
  @font-face {
    font-family: MaterialDesignIcons;
    src: url(/node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf);
  }
</style>
<div id="root">Building the preview. The first build takes about a minute.</div>
<script defer src="/dev/index.bundle?platform=web&dev=true"></script>
