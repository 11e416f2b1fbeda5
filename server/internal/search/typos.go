package search

// A shorter word or stem is one edit away from too many real words.
const minCorrectableLength = 5

func (l lexicon) listCorrections(word string) []string {
	if len(word) < minCorrectableLength {
		return nil
	}
	var stems []string
	for _, edit := range listSingleEdits(word) {
		if stem := l.stemByForm[edit]; len(stem) >= minCorrectableLength {
			stems = append(stems, stem)
		}
	}
	return stems
}

// listSingleEdits returns every string that is one insertion, deletion, substitution or
// transposition away from word.
func listSingleEdits(word string) []string {
	var edits []string
	for index := range len(word) + 1 {
		head, tail := word[:index], word[index:]
		for letter := 'a'; letter <= 'z'; letter++ {
			edits = append(edits, head+string(letter)+tail)
			if len(tail) > 0 {
				edits = append(edits, head+string(letter)+tail[1:])
			}
		}
		if len(tail) > 0 {
			edits = append(edits, head+tail[1:])
		}
		if len(tail) > 1 {
			edits = append(edits, head+tail[1:2]+tail[:1]+tail[2:])
		}
	}
	return edits
}
