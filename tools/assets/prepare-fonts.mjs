// Copies Inter into src/assets/fonts with its contextual alternates switched off.
// They draw the x of "7x5" as a multiplication sign, which changes how an address
// reads, and React Native's renderer ignores `fontVariant: ['no-contextual']`.
import { copyFileSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs'

const SOURCE = 'node_modules/@expo-google-fonts/inter'
const TARGET = 'src/assets/fonts'
const WEIGHTS = ['400Regular', '500Medium', '700Bold']

const tagAt = (font, at) => font.toString('latin1', at, at + 4)

function findTable(font, tag) {
  let record = 12
  while (tagAt(font, record) !== tag) record += 16
  const start = font.readUInt32BE(record + 8)
  return { record, start, end: start + font.readUInt32BE(record + 12) }
}

function checksum(font, start, end) {
  let sum = 0
  for (let at = start; at < end; at += 4) sum += font.readUInt32BE(at)
  return sum >>> 0
}

/** Leaves each `calt` feature of the OpenType GSUB table with no lookups. */
function dropContextualAlternates(font) {
  const gsub = findTable(font, 'GSUB')
  const features = gsub.start + font.readUInt16BE(gsub.start + 6)
  for (let index = 0; index < font.readUInt16BE(features); index++) {
    const record = features + 2 + index * 6
    if (tagAt(font, record) !== 'calt') continue
    font.writeUInt16BE(0, features + font.readUInt16BE(record + 4) + 2)
  }

  font.writeUInt32BE(checksum(font, gsub.start, gsub.end), gsub.record + 4)
  const adjustment = findTable(font, 'head').start + 8
  font.writeUInt32BE(0, adjustment)
  const total = checksum(font, 0, font.length)
  font.writeUInt32BE((0xb1b0afba - total) >>> 0, adjustment)
}

mkdirSync(TARGET, { recursive: true })
copyFileSync(`${SOURCE}/LICENSE_FONT`, `${TARGET}/OFL.txt`)
for (const weight of WEIGHTS) {
  const font = readFileSync(`${SOURCE}/${weight}/Inter_${weight}.ttf`)
  dropContextualAlternates(font)
  writeFileSync(`${TARGET}/Inter_${weight}.ttf`, font)
}
