package typedcode

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestGenerateOmitsLookAlikeCharacters(t *testing.T) {
	t.Parallel()
	assert.NotRegexp(t, `[0O1IL]`, Generate(2_000))
}

func TestGenerateUsesTheWholeAlphabet(t *testing.T) {
	t.Parallel()
	characters := []byte(Generate(2_000))
	slices.Sort(characters)

	actual := string(slices.Compact(characters))

	assert.Equal(t, alphabet, actual)
}

func TestNormalizeRemovesTheDashesAndSpacesOfPhoneKeyboards(t *testing.T) {
	t.Parallel()
	actual := Normalize("ab-cd\u2013ef\u00a0gh ")

	assert.Equal(t, "ABCDEFGH", actual)
}

func TestNormalizeRemovesTheFormatCharactersOfPastedText(t *testing.T) {
	t.Parallel()
	actual := Normalize("\u200eABCD\u200bEFGH")

	assert.Equal(t, "ABCDEFGH", actual)
}
