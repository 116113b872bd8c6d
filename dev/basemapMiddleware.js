const path = require('node:path');
const express = require('express');

/**
 * Serves the bundled tiles and glyphs at /basemap, from the directory that the native projects
 * package. They are not in dev/public, because every export would copy thousands of files.
 */
exports.serveBasemap = express.static(path.join(__dirname, '../map/unpacked'), { index: false });
