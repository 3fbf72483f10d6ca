package demo

import (
	"math"
	"math/rand/v2"
	"slices"

	"spindrift/server/internal/catalog"
	"spindrift/server/internal/sessions"
)

const (
	practiceTrickCount = 2
	// Riders specialise, so new tricks come from a sport's first decks.
	practiceDeckCount = 4
	// Warm-ups come from the most recently learned tricks.
	warmUpPoolSize = 8
)

// progression simulates how a rider learns one sport, always after a trick's prerequisites.
type progression struct {
	tricks  []trick
	topBand catalog.Band
	random  *rand.Rand
	// learnedIDs is in the order of learning.
	learnedIDs []string
	// practiceIDs are the available tricks that the rider is attempting.
	practiceIDs   []string
	attemptCounts map[string]int
}

func newProgression(tricks []trick, topBand catalog.Band, random *rand.Rand) *progression {
	return &progression{tricks: tricks, topBand: topBand, random: random, attemptCounts: map[string]int{}}
}

// markEasiest learns count tricks without attempts, and returns their ids.
func (p *progression) markEasiest(count int) []string {
	for range count {
		p.learnedIDs = append(p.learnedIDs, p.listAvailableIDs()[0])
	}
	return slices.Clone(p.learnedIDs)
}

// simulateAttempts returns one session's attempts, without times and positions.
func (p *progression) simulateAttempts(landingBonus float64) []sessions.AttemptFields {
	var attempts []sessions.AttemptFields
	addAttempts := func(trickID string, baseProbability float64) {
		for range 3 + p.random.IntN(3) {
			p.attemptCounts[trickID]++
			probability := math.Min(0.92, baseProbability+landingBonus+0.03*float64(p.attemptCounts[trickID]))
			result := "bailed"
			if p.random.Float64() < probability {
				result = "landed"
				p.learnTrick(trickID)
			}
			attempts = append(attempts, sessions.AttemptFields{TrickID: trickID, Result: result})
		}
	}

	warmUpPool := p.learnedIDs[len(p.learnedIDs)-warmUpPoolSize:]
	for _, index := range p.random.Perm(warmUpPoolSize)[:3] {
		addAttempts(warmUpPool[index], 0.5)
	}
	p.refillPractice(practiceTrickCount)
	for _, trickID := range slices.Clone(p.practiceIDs) {
		addAttempts(trickID, 0.04)
	}
	return attempts
}

// choosePlan returns two warm-ups and three tricks to learn.
func (p *progression) choosePlan() []string {
	p.refillPractice(3)
	return slices.Concat(p.learnedIDs[len(p.learnedIDs)-2:], p.practiceIDs)
}

// chooseGoal returns the first locked trick of the top band, or else the hardest trick.
func (p *progression) chooseGoal() string {
	for _, trick := range p.tricks {
		if trick.Band == p.topBand && !p.hasPrerequisites(trick) {
			return trick.ID
		}
	}
	return p.tricks[len(p.tricks)-1].ID
}

func (p *progression) learnTrick(trickID string) {
	if !slices.Contains(p.learnedIDs, trickID) {
		p.learnedIDs = append(p.learnedIDs, trickID)
		p.practiceIDs = slices.DeleteFunc(p.practiceIDs, func(id string) bool { return id == trickID })
	}
}

// refillPractice picks at random, with a bias towards the easiest available tricks.
func (p *progression) refillPractice(count int) {
	for len(p.practiceIDs) < count {
		availableIDs := p.listAvailableIDs()
		if len(availableIDs) == 0 {
			return
		}
		index := int(math.Pow(p.random.Float64(), 3) * float64(len(availableIDs)))
		p.practiceIDs = append(p.practiceIDs, availableIDs[index])
	}
}

func (p *progression) listAvailableIDs() []string {
	var ids []string
	for _, trick := range p.tricks {
		isInReach := trick.Band.Weight() <= p.topBand.Weight() && trick.DeckOrder <= practiceDeckCount
		isStarted := slices.Contains(p.learnedIDs, trick.ID) || slices.Contains(p.practiceIDs, trick.ID)
		if isInReach && !isStarted && p.hasPrerequisites(trick) {
			ids = append(ids, trick.ID)
		}
	}
	return ids
}

func (p *progression) hasPrerequisites(trick trick) bool {
	return !slices.ContainsFunc(trick.PrerequisiteIDs, func(id string) bool { return !slices.Contains(p.learnedIDs, id) })
}
