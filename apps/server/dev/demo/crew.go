package demo

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"spindrift/server/internal/crews"
	"spindrift/server/internal/platform"
)

// CrewInviteCode joins the demo crew.
const CrewInviteCode = "DAWN24"

// CrewID is the id of the demo crew.
var CrewID = uuid.MustParse("019b0000-0000-7000-8000-000000000001")

var crewmates = []Rider{
	{Email: "teo@spindrift.test", DisplayName: "Teo Bianchi", Preset: Expert, IsPaid: true},
	{Email: "noor@spindrift.test", DisplayName: "Noor Amrani", Preset: Beginner},
	{Email: "ines@spindrift.test", DisplayName: "Ines Rocha", Preset: Beginner, IsPaid: true},
	{Email: "kai@spindrift.test", DisplayName: "Kai Lund", Preset: Beginner},
}

// conversation refers to members by their index: the owner, the second rider, then the crewmates.
var conversation = []struct {
	memberIndex int
	age         time.Duration
	text        string
}{
	{2, 27 * time.Hour, "Levante is back tomorrow. 20 knots by ten."},
	{3, 26 * time.Hour, "Los Lances or Valdevaqueros?"},
	{0, 26*time.Hour - 3*time.Minute, "Los Lances, the lagoon should be full"},
	{1, 25 * time.Hour, "I’m in. Can someone film my transitions?"},
	{4, 95 * time.Minute, "Rigging now. The 9 feels right."},
	{2, 14 * time.Minute, "Finally stuck the front roll!"},
	{2, 13 * time.Minute, "Only took 31 tries"},
	{5, 4 * time.Minute, "Saw it from the beach, so clean. Tacos are on you."},
}

// EnsureCrew creates the demo crew of two riders and four crewmates, unless it exists.
func EnsureCrew(ctx context.Context, p *platform.Platform, ownerID, secondID uuid.UUID) error {
	if result := p.DB.WithContext(ctx).Find(&crews.Crew{}, "id = ?", CrewID); result.Error != nil || result.RowsAffected > 0 {
		return result.Error
	}
	memberIDs := []uuid.UUID{ownerID, secondID}
	for _, crewmate := range crewmates {
		userID, err := EnsureRider(ctx, p, crewmate)
		if err != nil {
			return fmt.Errorf("seed %s: %w", crewmate.Email, err)
		}
		memberIDs = append(memberIDs, userID)
	}

	const unreadCount = 3
	now := p.Clock.Now()
	var members, messages []map[string]any
	for _, memberID := range memberIDs {
		members = append(members, map[string]any{
			"crew_id": CrewID, "user_id": memberID, "joined_at": now.AddDate(0, -2, 0),
			"last_read_sequence_number": len(conversation) - unreadCount,
		})
	}
	for index, line := range conversation {
		messages = append(messages, map[string]any{
			"id": uuid.New(), "crew_id": CrewID, "sequence_number": index + 1, "user_id": memberIDs[line.memberIndex],
			"text": line.text, "sent_at": now.Add(-line.age), "is_hidden": false, "is_push_pending": false,
		})
	}
	return p.DB.WithContext(ctx).Transaction(func(db *gorm.DB) error {
		crew := crews.Crew{
			ID: CrewID, Name: "Dawn Raiders", OwnerID: ownerID, InviteCode: CrewInviteCode,
			LastSequenceNumber: int64(len(conversation)), MemberCount: len(members),
		}
		if err := db.Create(&crew).Error; err != nil {
			return err
		}
		if err := db.Table("crew_members").Create(members).Error; err != nil {
			return err
		}
		if err := db.Table("messages").Create(messages).Error; err != nil {
			return err
		}
		return crews.RefreshCrewSummaries(db, CrewID)
	})
}
