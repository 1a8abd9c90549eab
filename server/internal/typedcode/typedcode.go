// Package typedcode generates the random codes that people type: invite codes and recovery codes.
package typedcode

import (
	"crypto/rand"
	"strings"
	"unicode"
)

// alphabet omits the look-alike characters 0, O, 1, I and L.
const alphabet = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"

// Generate returns length uniformly random characters, in normalized form.
func Generate(length int) string {
	code := make([]byte, 0, length)
	var sample [1]byte
	for len(code) < length {
		rand.Read(sample[:])
		// Rejection sampling, because a remainder would favor the first characters.
		if index := int(sample[0]); index < len(alphabet) {
			code = append(code, alphabet[index])
		}
	}
	return string(code)
}

// Normalize removes whitespace, hyphens and invisible format characters from input and converts it to upper case.
func Normalize(input string) string {
	return strings.Map(func(character rune) rune {
		if unicode.In(character, unicode.White_Space, unicode.Dash, unicode.Cf) {
			return -1
		}
		return unicode.ToUpper(character)
	}, input)
}
