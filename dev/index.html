<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Lucerna</title>
    <!-- Phones get these fonts from their native projects. -->
    <!-- prettier-ignore -->
    <% htmlWebpackPlugin.options.hasFonts && Object.entries({
      'MaterialIcons-Regular': require('@react-native-vector-icons/material-icons/fonts/MaterialIcons.ttf'),
      'Lexend-Regular': require('../assets/fonts/Lexend-Regular.ttf'),
      'Lexend-SemiBold': require('../assets/fonts/Lexend-SemiBold.ttf'),
      'YoungSerif-Regular': require('../assets/fonts/YoungSerif-Regular.ttf'),
    }).forEach(([family, url]) => { %>
    <link rel="preload" as="font" href="<%= url %>" crossorigin />
    <style>
      @font-face {
        font-family: '<%= family %>';
        src: url('<%= url %>');
      }
    </style>
    <% }) %>
    <style>
      html,
      body,
      #root {
        background: #0d3f41;
        height: 100%;
        margin: 0;
      }
      #root {
        display: flex;
        overflow: hidden;
        user-select: none;
      }
    </style>
  </head>
  <body>
    <main id="root"></main>
  </body>
</html>
