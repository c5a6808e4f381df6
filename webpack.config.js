// The browser preview. Phones are bundled by Metro.
const path = require('path');
const HtmlWebpackPlugin = require('html-webpack-plugin');
const {inlineRequiresPlugin} = require('metro-transform-plugins');
const TerserPlugin = require('terser-webpack-plugin');
const {DefinePlugin} = require('webpack');

module.exports = (env, {mode}) => ({
  entry: env.entry ?? './dev/index.js',
  output: {path: path.resolve(env.output ?? 'build/web'), clean: true},
  devtool: mode === 'development' && 'eval-cheap-module-source-map',
  resolve: {
    alias: {'react-native$': 'react-native-web'},
    extensions: ['.web.js', '.js', '.json'],
  },
  module: {
    rules: [
      {
        test: /\.js$/,
        exclude: /node_modules[\\/](?!react-native-(reanimated|toast-message))/,
        loader: 'babel-loader',
        options: {
          configFile: false,
          cacheDirectory: true,
          // Babel would otherwise assume development, and add debugging code.
          envName: mode,
          presets: [
            [
              'module:@react-native/babel-preset',
              {disableImportExportTransform: true},
            ],
          ],
          plugins: [
            ['react-native-worklets/plugin', {omitNativeOnlyData: true}],
          ],
        },
      },
      // As on phones, the parts of lodash that i18n-js never calls are never loaded.
      {
        test: /node_modules[\\/]lodash[\\/]/,
        loader: 'babel-loader',
        options: {
          configFile: false,
          cacheDirectory: true,
          plugins: [inlineRequiresPlugin],
        },
      },
      {test: /\.js$/, resolve: {fullySpecified: false}},
      {test: /\.(png|webp|ttf)$/, type: 'asset/resource'},
    ],
  },
  plugins: [
    new HtmlWebpackPlugin({
      template: 'dev/index.html',
      hasFonts: !env.withoutFonts,
    }),
    new DefinePlugin({__DEV__: mode === 'development'}),
  ],
  ignoreWarnings: [/expo-font|vector-icons\/get-image/],
  // Chromium compiles slowly inside one giant scope, and re-reads the whole
  // entry script for a stack trace, so the modules stay out of both.
  optimization: {
    concatenateModules: false,
    // webpack's own minifier lets an inlined function's variables shadow imports.
    minimizer: [new TerserPlugin()],
    splitChunks: {
      cacheGroups: {modules: {chunks: 'all', enforce: true, name: 'modules'}},
    },
  },
  performance: false,
  stats: 'errors-warnings',
  devServer: {host: '127.0.0.1', port: process.env.PORT ?? 5200},
});
